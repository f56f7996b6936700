import { expect, pickPhotos, test } from './support/index.js';
import { answer, button, heading, shown, tab, textbox } from './support/locators.js';
import { DESCRIPTION, descriptionBox, fillUpTo, next, post } from './support/requestForm.js';

async function say(from, to, text) {
  await textbox(from, '메시지 입력').fill(text);
  await button(from, '보내기').click();
  await expect(shown(to, text).first()).toBeVisible();
}

const loadedPhotoIn = (scope) =>
  expect.poll(() =>
    scope
      .locator('img')
      .first()
      .evaluate((image) => image.naturalWidth),
  );

test('two people go from a request to a finished job, with no reload', async ({ server, open }) => {
  const [customerAccount, proAccount] = [await server.customer('김하늘'), await server.pro()];
  await proAccount.patch('/me', { lastMode: 'pro' });
  const [customer, pro] = [await open(customerAccount), await open(proAccount)];
  const reloads = [];
  for (const page of [customer, pro]) page.on('load', () => reloads.push(page.url()));
  await expect(shown(pro, '지금은 맞는 요청이 없어요')).toBeVisible();

  await test.step('the customer posts a request with a photo', async () => {
    await fillUpTo(customer, 'description');
    await descriptionBox(customer).fill(DESCRIPTION);
    await pickPhotos(button(customer, '사진 추가'));
    await expect(shown(customer, '1/10')).toBeVisible();
    await next(customer);
    await post(customer);
    await expect(shown(customer, '견적을 기다리고 있어요')).toBeVisible();
  });

  await test.step('the pro finds it in the feed and quotes', async () => {
    const card = pro.getByRole('article');
    await loadedPhotoIn(card).toBeGreaterThan(0);
    await card.getByText('입주·이사 청소').click();
    await expect(shown(pro, DESCRIPTION)).toBeVisible();
    await button(pro, '견적 보내기').click();
    await textbox(pro, '예상 금액').fill('35만');
    await pro.getByRole('checkbox', { name: '곰팡이 제거' }).click();
    await textbox(pro, '견적 메시지').fill('곰팡이 제거까지 포함한 금액이에요.');
    await answer(pro, '보내고 채팅 시작');
    await expect(customer.getByRole('article', { name: '반짝 클린' })).toContainText('35만 원');
  });

  await test.step('they chat', async () => {
    await button(customer, '채팅').click();
    await say(customer, pro, '토요일 오전에 오실 수 있나요?');
    await say(pro, customer, '네, 아홉 시에 뵙겠습니다.');
  });

  await test.step('the customer hires', async () => {
    await button(customer, '뒤로').click();
    await button(customer, '고용하기').click();
    await answer(customer, '고용하기');
    await expect(heading(customer, '고용한 전문가')).toBeVisible();
  });

  await test.step('the pro asks to complete, and the customer does', async () => {
    await button(pro, '완료 요청하기').click();
    await answer(pro, '완료 요청하기');
    await expect(pro.getByRole('dialog')).toBeHidden();
    await button(customer, '작업 완료하기').click();
    await answer(customer, '작업 완료하기');
    await expect(button(customer, '후기 쓰기')).toBeVisible();

    await button(pro, '뒤로').click();
    await expect(shown(pro, '고객이 작업 완료를 확인했어요.')).toBeVisible();
    await button(pro, '뒤로').click();
    await expect(shown(pro, '지금은 맞는 요청이 없어요')).toBeVisible();
    await tab(pro, '내 작업').click();
    await tab(pro, '완료 1').click();
    await expect(pro.getByRole('article')).toHaveText([/작업 완료.*김하늘.*35만 원/]);
  });

  expect(reloads).toEqual([]);
});
