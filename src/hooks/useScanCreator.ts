import type { ScannedCode } from '@/core/codes/codePayload';
import { createBlankTextScan, createCodeScan, createScanIdentity } from '@/core/scans/newScan';
import type { CodeScan, ProductScan, Scan, TextScan } from '@/core/scans/scanSchema';
import { appendText } from '@/core/text/textDocument';
import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';

/** Each function returns at once. The scan can be shown while it is being stored. */
interface ScanCreator {
  saveCode: (code: ScannedCode) => CodeScan | ProductScan;
  saveText: (text: string) => TextScan;
}

export function useScanCreator(): ScanCreator {
  const { scanRepository, createId } = useDependencies();
  const reportError = useErrorReporter();

  function storeScan<NewScan extends Scan>(scan: NewScan, secret?: string): NewScan {
    scanRepository.createScan(scan, secret).catch(reportError);
    return scan;
  }

  return {
    saveCode(code) {
      const scan = createCodeScan(createScanIdentity(createId()), code);
      return storeScan(scan, scan.code.hasSecret ? code.raw : undefined);
    },
    saveText: (text) =>
      storeScan(appendText(createBlankTextScan(createScanIdentity(createId())), text)),
  };
}
