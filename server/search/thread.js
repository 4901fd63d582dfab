// A worker thread does not inherit tsx from its parent. The build puts the
// compiled serve.ts in this file's place.
import { register } from 'tsx/esm/api';

register();
await import('./serve.ts');
