import { expect, test } from './support/index.js';
import { answer, button, radio, shown, tab, textbox } from './support/locators.js';

const INSULT = '그 가격이면 직접 하시든가요';

async function fileReport(page, reason) {
  await radio(page, reason).click();
  await button(page, '신고하기').click();
}

async function openQueue(server, open, name) {
  const desk = await open(await server.operator(), '/app/operator');
  await tab(desk, name).click();
  return desk;
}

async function decide(card, decision) {
  await button(card, decision).click();
  await answer(card.page(), decision);
  await expect(card).toBeHidden();
}

test('check 11: report threshold', async ({ server, open }) => {
  const { customer, pro, threadId } = await server.deal();
  const message = await (await pro.connect()).say(threadId, INSULT);
  const page = await open(customer, `/app/chats/${threadId}`);

  await shown(page, INSULT).click({ delay: 900 });
  await answer(page, '신고');
  await textbox(page, '자세한 내용').fill('말이 너무 심해요.');
  await fileReport(page, '욕설·괴롭힘');
  await expect(shown(page, '신고를 접수했어요')).toBeVisible();

  await (await server.customer()).report('message', message.id);
  await page.reload();
  await expect(shown(page, INSULT)).toBeVisible();
  await (await server.customer()).report('message', message.id);
  await expect(page.getByText(INSULT)).toHaveCount(0);

  const card = (await openQueue(server, open, '신고')).getByRole('article');
  for (const text of [INSULT, '신고 3건', '숨겨짐', '말이 너무 심해요.']) {
    await expect(card).toContainText(text);
  }
  await decide(card, '기각');
  await expect(shown(page, INSULT)).toBeVisible();
});

test('a professional, a review and a request are each reported from their screen, once', async ({
  server,
  open,
}) => {
  const { customer, pro, request } = await server.deal('completed');
  const text = '여기 말고 우리 업체로 연락 주세요';
  await customer.post(`/requests/${request.id}/review`, { stars: 1, text });
  const rival = await server.pro({ businessName: '옆집 클린' });
  const another = await customer.postRequest();

  const page = await open(rival, `/app/requests/${another.id}`);
  await button(page, '요청 신고하기').click();
  await fileReport(page, '사기');
  await expect(page).toHaveURL(`/app/requests/${another.id}`);

  await page.goto(`/app/pros/${pro.id}`);
  await button(page, '후기 신고').click();
  await fileReport(page, '스팸·광고');
  await button(page, '전문가 신고하기').click();
  await fileReport(page, '약속 불이행(노쇼)');
  await button(page, '전문가 신고하기').click();
  await fileReport(page, '기타');
  await expect(page.getByRole('alert')).toContainText('이미 신고한 내용이에요.');
  await expect(radio(page, '기타')).toBeChecked();

  const cards = (await openQueue(server, open, '신고')).getByRole('article');
  await expect(cards).toHaveCount(3);
  await expect(button(cards.filter({ hasText: '노쇼' }), '숨기기')).toBeHidden();
  await decide(cards.filter({ hasText: text }), '숨기기');
  expect(await rival.get(`/pros/${pro.id}`)).toMatchObject({ reviewCount: 0, ratingAvg: null });
});

test('a suspended user is told at once, can ask support, and can be reinstated', async ({
  server,
  open,
}) => {
  const { customer, pro, threadId } = await server.deal('hired');
  await pro.report('user', customer.id);
  const page = await open(customer, `/app/chats/${threadId}`);
  const composer = page.getByRole('textbox');
  const notice = shown(page, '이용이 정지된 계정이에요');
  await expect(composer).toBeEditable();

  const desk = await openQueue(server, open, '신고');
  const card = desk.getByRole('article');
  await decide(card, '이용 정지');
  await expect(notice).toBeVisible();
  await expect(composer).toBeHidden();

  await page.goto('/app/account');
  await textbox(page, '이름').fill('새 이름');
  await button(page, '저장').click();
  await expect(shown(page, '이용이 정지되어 할 수 없어요')).toBeVisible();

  await page.goto('/app/support');
  await textbox(page, '제목').fill('정지 이의');
  await textbox(page, '문의 내용').fill('<b>오해</b>가 있었어요.');
  await button(page, '문의 보내기').click();
  await expect(shown(page, '문의를 접수했어요')).toBeVisible();

  await tab(desk, '문의').click();
  await expect(card).toContainText('<b>오해</b>가 있었어요.');
  await tab(desk, '정지').click();
  await expect(notice).toBeVisible();
  await decide(card, '정지 해제');
  await expect(notice).toBeHidden();
});
