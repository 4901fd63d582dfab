import { accounts } from './en/accounts';
import { causes } from './en/causes';
import { command } from './en/command';
import { common } from './en/common';
import { cover } from './en/cover';
import { dashboard } from './en/dashboard';
import { fields } from './en/fields';
import { generate } from './en/generate';
import { grid } from './en/grid';
import { locks } from './en/locks';
import { mail } from './en/mail';
import { notifications } from './en/notifications';
import { organisation } from './en/organisation';
import { rules } from './en/rules';
import { schoolFile } from './en/schoolFile';
import { server } from './en/server';
import { setup } from './en/setup';
import { sheet } from './en/sheet';
import { signIn } from './en/signIn';
import { versions } from './en/versions';

export const en = {
  accounts,
  causes,
  command,
  common,
  cover,
  dashboard,
  fields,
  generate,
  grid,
  locks,
  mail,
  notifications,
  organisation,
  rules,
  schoolFile,
  server,
  setup,
  sheet,
  signIn,
  versions,
} as const;
