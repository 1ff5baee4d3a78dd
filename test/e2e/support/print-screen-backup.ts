// Prints `{ ids, base64 }` for a backup of the tree that fills every screen.
// It runs in a process of its own because Playwright cannot load core's modules.
import { writeBackup } from '@kinbough/core/backup/write-backup';
import { collectBytes } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { createSampleTree } from '@kinbough/core/sample/create-sample-tree';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { addScreenRecords } from '../../support/screen-records';

const tree = await createSampleTree(await openNodeStore(), createLocale().t);
const ids = await addScreenRecords(tree);
const bytes = await collectBytes((sink) => writeBackup(tree, sink, createJob()));
console.log(JSON.stringify({ ids, base64: Buffer.from(bytes).toString('base64') }));
