import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function fetchPageText(path: string, language: string): Promise<string> {
  return (await fetch(server.url + path, { headers: { 'accept-language': language } })).text();
}

test.each([
  ['/terms', 'ja', '利用規約'],
  ['/terms', 'en', 'Terms of use'],
  ['/privacy', 'ja', 'プライバシーポリシー'],
  ['/privacy', 'en', 'Privacy policy'],
  ['/commercial-notice', 'ja', '特定商取引法に基づく表記'],
  ['/commercial-notice', 'en', 'Notice under the Specified Commercial Transactions Act'],
])('%s in %s is titled %s', async (path, language, title) => {
  expect(await fetchPageText(path, language)).toContain(`<h1>${title}</h1>`);
});

test("the commercial notice gives all of the operator's details", async () => {
  const pageText = await fetchPageText('/commercial-notice', 'ja');

  expect(Object.values(server.context.config.operator).filter((value) => !pageText.includes(value))).toEqual([]);
});

test.each([
  ['ja', /RevenueCat.*すべての方.*匿名のID/],
  ['en', /RevenueCat.*every user.*anonymous id/],
])('the privacy policy in %s says that the RevenueCat SDK starts for every user', async (language, expectedPattern) => {
  expect(await fetchPageText('/privacy', language)).toMatch(expectedPattern);
});
