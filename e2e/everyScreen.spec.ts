import type { Page } from '@playwright/test';
import {
  requestMagicLink,
  requestPasswordReset,
} from '@chalkweek/contract/api/auth';
import { ROLES } from '@chalkweek/contract/endpoint';
import { t } from '@chalkweek/contract/words';
import { runnerImport } from 'vite';
import {
  coverLessons,
  coverSchool,
  coverSetup,
  MONDAY,
} from '../server/cover/test/coverSchool';
import type { ScreenName } from '../src/navigation/routes';
import { seriousFaults } from './support/accessibility';
import { test as base, DESKTOP, expect, PHONE } from './support/fixtures';
import { sidewaysOverflow } from './support/overflow';

// Playwright would load the app's files as CommonJS.
const {
  module: { ROUTES, SCREEN_NAMES },
} = await runnerImport<typeof import('../src/navigation/routes')>(
  './src/navigation/routes.ts',
);

function withAwkwardNames() {
  const setup = coverSetup();
  setup.name =
    'Städtisches Gymnasium an der Friedrich-Ebert-Straße 聖保羅男女中學';
  setup.teachers[0].name =
    'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff';
  setup.teachers[1].name = 'عبد الرحمن بن محمد بن خلدون الحضرمي';
  setup.subjects[0].name = 'Wahrscheinlichkeitsrechnung und Statistik';
  setup.classes[0].name = '中一甲班 (Sciences, bilingual stream)';
  return setup;
}

const test = base.extend<{ busy: Awaited<ReturnType<typeof coverSchool>> }>({
  /** Has a published version, a draft, leave, and cover in both directions. */
  async busy({ stack }, provide) {
    const school = await coverSchool(stack, { setup: withAwkwardNames() });
    await school.draft(coverLessons());
    await school.away('ada');
    await school.assign('ben', 1);
    await school.away('ben', '2030-01-08');
    await provide(school);
    stack.clock.release();
  },
});

/** Comes from the app's own table, so that no screen can be left out. */
const screensOf = (role: string) =>
  SCREEN_NAMES.filter(name => {
    const route = ROUTES[name];
    if (route.kind !== 'entry') return route.roles.some(each => each === role);
    return role === (name === 'ChooseRole' ? 'teacher' : 'visitor');
  });

async function inspect(page: Page, name: ScreenName, path: string) {
  await page.goto(`/${path}`);
  await expect(page).toHaveTitle(
    t('common.windowTitle', { screen: t(`common.screens.${name}`) }),
  );
  for (const viewport of [DESKTOP, PHONE]) {
    const where = `${name} at ${viewport.width}`;
    await page.setViewportSize(viewport);
    await page.evaluate('new Promise(requestAnimationFrame)');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await expect(
      page.getByText(
        /Checking your link|no longer works|This did not load|Access denied|\{\{/,
      ),
      where,
    ).toHaveCount(0);
    expect.soft(await seriousFaults(page), where).toEqual([]);
    await expect.poll(() => sidewaysOverflow(page), where).toEqual([]);
  }
}

for (const role of ROLES) {
  test(`every ${role} screen opens, fits and is accessible`, async ({
    busy,
    openAs,
  }) => {
    test.slow();
    const { admin, ben, orgAdmin, schoolId } = busy;
    const page = await openAs(
      { school_admin: admin, teacher: ben, org_admin: orgAdmin }[role],
    );
    await page.clock.setSystemTime(`${MONDAY}T07:30:00Z`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    for (const name of screensOf(role)) {
      const path = ROUTES[name].path
        .replace(':schoolId', schoolId)
        .replace(':teacherId', 'ada');
      await inspect(page, name, path);
    }
  });
}

test('every screen before signing in opens, fits and is accessible', async ({
  stack,
  school: { admin },
  page,
}) => {
  async function linkFrom(request: typeof requestMagicLink) {
    await admin.call(request, { body: { email: admin.email } });
    const [link] = (await stack.smtp.next(admin.email)).links;
    return link.replace(`${stack.url}/`, '');
  }
  const links: Partial<Record<ScreenName, string>> = {
    MagicLink: await linkFrom(requestMagicLink),
    SetPassword: await linkFrom(requestPasswordReset),
  };
  for (const name of screensOf('visitor')) {
    await inspect(page, name, links[name] ?? ROUTES[name].path);
  }
});

test('a form with a picker open above it is accessible', async ({
  school,
  openAs,
}) => {
  const page = await openAs(school.admin, '/cover?action=record');
  await page.getByRole('button', { name: /^Teacher:/ }).click();
  await expect(page.getByRole('dialog', { name: 'Teacher' })).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
});
