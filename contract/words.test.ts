import { expect, test } from 'vitest';
import { t } from './words';

test.each(['{{subject}}', '{{{subject}}}', '$t(server.fault)', "$& $' $$"])(
  'a name such as %s stays as it was typed',
  name => {
    expect(t('rules.course', { class: name, subject: 'Art' })).toBe(
      `${name} Art`,
    );
  },
);
