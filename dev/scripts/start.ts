import { z } from 'zod';

import { runCommand } from '../../server/src/cli/runCommand';
import { DEV_MODES, runDevStack } from './runDevStack';

await runCommand(() => runDevStack(z.enum(DEV_MODES).parse(process.argv[2])));
