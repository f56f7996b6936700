// Every screen, step, sheet and dialog, by who opens it. A stop is a route of the app, the params
// to open it with, and what to `explore` from there.
import { expect } from '@playwright/test';
import { categoryById } from '../../services/api/src/catalogue/index.js';
import { makeJpeg, newPhone, verificationBody } from '../../services/api/test/cast.js';
import { DESCRIPTION } from '../support/requestForm.js';
import { CUSTOMER_NAME, MOVING, QUESTION } from './scene.js';

const requestOf = (deal) => (scene) => ({ requestId: scene[deal].request.id });
const threadOf = (deal) => (scene) => ({ threadId: scene[deal].threadId });

const detail = (deal, explore) => ({
  route: 'RequestDetail',
  name: `RequestDetail (${deal})`,
  params: requestOf(deal),
  explore,
});

async function signUp({ page, find, press, see }) {
  await find('textbox', 'signIn.phone').fill(newPhone());
  await press('signIn.sendCode');
  await expect(find('heading', 'signIn.codeTitle')).toBeVisible();
  await see('code');
  await find('textbox', 'signIn.code').fill('000000');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await see('onboarding');
}

async function search({ page, t, see }) {
  const box = page.getByLabel(t('serviceSearch.label'), { exact: true });
  await box.fill('청소');
  await expect(page.getByLabel(t('serviceSearch.results'))).toBeVisible();
  await see('results');
  await box.fill('zzzzzz');
  await expect(page.getByText(t('serviceSearch.nothing'))).toBeVisible();
  await see('no results');
}

async function startRequest({ page, language, find, press, see }) {
  const nameOf = (id) => categoryById.get(id)[language === 'ko' ? 'nameKo' : 'nameEn'];
  await page.getByRole('button', { name: nameOf('moving') }).click();
  await see('services');
  await page
    .getByRole('radio', { name: nameOf(MOVING) })
    .first()
    .click();
  await press('common.next');
  await see('region, refused');
  await page.getByRole('combobox').first().selectOption('11');
  await page.getByRole('combobox').nth(1).selectOption('11440');
  await press('common.next');
  await find('radio', 'newRequest.schedule.range').click();
  await see('schedule');
  await find('radio', 'newRequest.schedule.flexible').click();
  await press('common.next');
  await expect(find('heading', 'newRequest.questions.title')).toBeVisible();
  await see('questions');
  await press('common.next');
  await see('questions, refused');
}

/** Posting again starts at the review, with every answer given. */
async function repeatRequest({ page, t, find, press, see }) {
  await press('requestDetail.postAgain');
  await expect(find('heading', 'draft.clash')).toBeVisible();
  await see('over a draft');
  await press('draft.replace');
  await expect(find('heading', 'newRequest.review.title')).toBeVisible();
  await see('review');
  await press('newRequest.review.edit', { part: t('newRequest.steps.description') });
  await find('textbox', 'newRequest.description.label').fill(DESCRIPTION);
  const chooser = page.waitForEvent('filechooser');
  await find('button', 'photos.add').click();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await makeJpeg() };
  await (await chooser).setFiles(photo);
  await expect(find('button', 'photos.remove', { nth: 1 })).toBeVisible();
  await see('description');
}

async function weighQuotes({ peek }) {
  await peek('deal.hire.label');
  await peek('quotes.decline');
  await peek('photos.view', { nth: 1 });
  await peek('deal.cancel.label');
}

async function chat({ page, find, press, see, seeOverlay, peek }) {
  await page.getByRole('log').getByText(QUESTION).click({ button: 'right' });
  await seeOverlay('message actions');
  await peek('room.profile', { name: CUSTOMER_NAME });
  await page.context().setOffline(true);
  await find('textbox', 'composer.label').fill(QUESTION);
  await press('composer.send');
  await expect(find('button', 'message.discard')).toBeVisible();
  await see('unsent');
  await peek('message.discard');
  await page.context().setOffline(false);
}

async function filterFeed({ press, peek, seeOverlay }) {
  await peek('feed.filter.allServices');
  await press('feed.filter.allDates');
  await press('feed.filter.pickDay');
  await seeOverlay('dates');
}

async function writeQuote({ find, press, see }) {
  await press('quoteSheet.send');
  await expect(find('textbox', 'quoteSheet.note')).toBeVisible();
  await see('quote');
  await find('textbox', 'quoteSheet.note').fill(QUESTION);
  await press('common.close');
  await expect(find('button', 'quoteSheet.keep')).toBeVisible();
  await see('discard');
  await press('quoteSheet.discard');
}

async function editProfile({ find, peek }) {
  await peek('proProfileEdit.chooseServices');
  await peek('proProfileEdit.chooseRegions');
  await find('textbox', 'proProfileEdit.name').fill('새 상호');
  await peek('common.back');
}

async function applyAsPro({ page, press, see }, { applicant }) {
  await press('verification.submit');
  await see('refused');
  await applicant.post('/verifications', await verificationBody(applicant));
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await see('pending');
}

async function moderate({ page, peek, seeTabs }, { applicant }) {
  await applicant.post('/verifications', await verificationBody(applicant));
  await page.reload();
  await peek('verification.viewCertificate');
  await peek('operator.approve.label');
  await peek('operator.reject');
  await seeTabs('operator.tabs.reports');
  await peek('operator.suspend.label');
  await peek('operator.hide.label');
  await peek('operator.dismiss.label');
  await seeTabs('operator.tabs.suspended');
  await peek('operator.reinstate.label');
  await seeTabs('operator.tabs.inquiries');
}

export const STOPS = {
  visitor: [{ name: 'SignIn', explore: signUp }],
  customer: [
    { route: 'Home', explore: search },
    { route: 'NewRequest', explore: startRequest },
    detail('cancelled', repeatRequest),
    { route: 'Home', name: 'Home (draft)', explore: ({ peek }) => peek('draft.remove') },
    {
      route: 'MyRequests',
      explore: ({ seeTabs }) => seeTabs('myRequests.tab.completed', 'myRequests.tab.cancelled'),
    },
    detail('contested', weighQuotes),
    detail('unquoted'),
    detail('hired', ({ peek }) => peek('deal.complete.label')),
    detail('reviewed'),
    { route: 'ReviewWrite', params: requestOf('completed') },
    { route: 'Chats' },
    { route: 'ChatRoom', params: threadOf('contested') },
    { route: 'ProProfile', params: ({ pro }) => ({ userId: pro.id }) },
    { route: 'Report', params: ({ pro }) => ({ targetType: 'user', targetId: pro.id }) },
    { route: 'Notifications' },
    { route: 'AccountEdit' },
    { route: 'Help' },
    { route: 'Support' },
    { route: 'About' },
    { route: 'NotFound' },
  ],
  pro: [
    { route: 'Feed', explore: filterFeed },
    detail('unquoted', writeQuote),
    detail('contested', async ({ peek }) => {
      await peek('quoteSheet.revise');
      await peek('deal.withdraw.label');
    }),
    detail('hired', ({ peek }) => peek('deal.askToComplete.label')),
    {
      route: 'Jobs',
      explore: ({ seeTabs }) => seeTabs('jobs.in_progress.tab', 'jobs.completed.tab'),
    },
    { route: 'ChatRoom', params: threadOf('contested'), explore: chat },
    { route: 'ProProfileEdit', explore: editProfile },
    {
      route: 'Settings',
      async explore({ peek }) {
        await peek('signOut.action');
        await peek('deletion.action');
      },
    },
  ],
  applicant: [
    { route: 'Feed' },
    detail('unquoted', ({ peek }) => peek('quoteSheet.send')),
    { route: 'Verification', explore: applyAsPro },
  ],
  operator: [{ route: 'Operator', explore: moderate }],
};
