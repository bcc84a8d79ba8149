import type { ImportReport } from './importReport';

export type DecimalSeparator = '.' | ',';

/** What the operator states about an input file. */
export interface InputOptions {
  path: string;
  /** A WHATWG encoding label. The default is UTF-8. */
  encoding?: string;
  /** The retailer whose offers a feed replaces. */
  retailer?: string;
  /** The ISO 3166 code of the country whose delivery prices are imported. */
  country?: string;
  /** The ISO 4217 code for prices that name no currency. */
  currency?: string;
  /** Decides prices such as 1,299, which are otherwise skipped as ambiguous. */
  decimalSeparator?: DecimalSeparator;
}

/** The argument of every format's reader. */
export interface ImportInput extends InputOptions {
  report: ImportReport;
}
