import { randomUUID } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { createOrganizer } from '../factories/organizers';
import {
  createDoorInvitation,
  createTicketOrganizer,
  getTicketOverview,
  issueTicket,
  scanTicket,
} from '../factories/tickets';
import { setUpTestServer } from '../server/test-server';
import { setUpBrowser } from './browser';
import { decodeQrCode, renderPdfPage } from './qr-codes';

const server = setUpTestServer();
const browser = setUpBrowser();

const MARKUP = '"><img src=x><i>太字</i>';

function openBookingPage({ concertId }: { concertId: string }) {
  return browser.openPage(`${server.url}/concerts/${concertId}/book`);
}

async function submitBooking(page, holderName: string, partySize = '1') {
  await page.getByLabel('Your name').fill(holderName);
  await page.getByLabel('Number of people').selectOption(partySize);
  await page.getByRole('button', { name: 'Book' }).click();
  await page.waitForLoadState();
}

function fetchPdf({ concertId, token }: { concertId: string; token: string }, first = 1): Promise<Response> {
  return fetch(`${server.url}/api/v1/organizer/concerts/${concertId}/tickets.pdf?first=${first}`, {
    headers: { authorization: `Bearer ${token}` },
  });
}

test("the QR code on a booking's page checks in", async () => {
  const organizer = await createTicketOrganizer(server);
  const page = await openBookingPage(organizer);
  await submitBooking(page, '佐藤 太郎');

  const scannedText = await decodeQrCode(await page.getByRole('img', { name: 'QR code' }).screenshot());

  expect(await scanTicket(organizer, scannedText)).toMatchObject({
    status: 'checkedIn',
    ticket: { holderName: '佐藤 太郎' },
  });
});

test('the QR code in the PDF checks in', async () => {
  const organizer = await createTicketOrganizer(server);
  await issueTicket(organizer, '髙橋 健一');
  const pdf = Buffer.from(await (await fetchPdf(organizer)).arrayBuffer());

  const scannedText = await decodeQrCode(await renderPdfPage(pdf));

  expect(await scanTicket(organizer, scannedText)).toMatchObject({
    status: 'checkedIn',
    ticket: { holderName: '髙橋 健一' },
  });
});

test('of 521 tickets, the last 21 fill three pages of a second PDF', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 600 });
  const { client, concertId } = organizer;
  for (const ticketCount of [500, 21]) {
    await client.tickets.issue({ concertId, requestId: randomUUID(), holderNames: Array(ticketCount).fill('佐藤🎺') });
  }

  const { pdfRanges } = await getTicketOverview(organizer);
  const document = await PDFDocument.load(await (await fetchPdf(organizer, 501)).arrayBuffer());

  expect(pdfRanges).toEqual([
    { first: 1, last: 500 },
    { first: 501, last: 521 },
  ]);
  expect(document.getPageCount()).toBe(3);
});

test('the PDF leaves out a cancelled ticket', async () => {
  const organizer = await createTicketOrganizer(server);
  const { code } = await issueTicket(organizer);

  await server.client.tickets.cancel({ code });

  expect((await fetchPdf(organizer)).status).toBe(404);
});

test('the first PDF does not reach serial number 501', async () => {
  const organizer = await createTicketOrganizer(server);
  await issueTicket(organizer);
  await server.database.updateTable('ticket').set({ serialNumber: 501 }).execute();

  expect((await fetchPdf(organizer, 1)).status).toBe(404);
});

test('the PDF is refused for first=0', async () => {
  expect((await fetchPdf(await createTicketOrganizer(server), 0)).status).toBe(400);
});

test('the PDF is refused to another organizer', async () => {
  const { concertId } = await createTicketOrganizer(server);
  const { token } = await createOrganizer(server);

  expect((await fetchPdf({ concertId, token })).status).toBe(403);
});

test('a form that is submitted twice and then reloaded books once', async () => {
  const organizer = await createTicketOrganizer(server);
  const page = await openBookingPage(organizer);
  const submission = page.waitForRequest((request) => request.method() === 'POST');
  await submitBooking(page, '佐藤 太郎', '2');

  await page.request.fetch(await submission);
  await page.reload();

  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 2 });
});

test('a name that is too long is reported and the input is kept', async () => {
  const page = await openBookingPage(await createTicketOrganizer(server));
  const longName = MARKUP.repeat(3);

  await submitBooking(page, longName, '3');

  expect(await page.locator('.field-error').innerText()).toBe('Enter a name of at most 50 characters.');
  expect(await page.getByLabel('Your name').inputValue()).toBe(longName);
  expect(await page.getByLabel('Number of people').inputValue()).toBe('3');
});

test('when seats run short, the form keeps the name and offers what is left', async () => {
  const organizer = await createTicketOrganizer(server, { capacity: 2 });
  const page = await openBookingPage(organizer);
  await issueTicket(organizer);

  await submitBooking(page, '佐藤 太郎', '2');

  expect(await page.getByRole('alert').innerText()).toContain('This many seats cannot be booked.');
  expect(await page.getByLabel('Your name').inputValue()).toBe('佐藤 太郎');
  expect(await page.getByRole('option').count()).toBe(1);
});

test("a booking's page cancels the whole party", async () => {
  const organizer = await createTicketOrganizer(server);
  const page = await openBookingPage(organizer);
  await submitBooking(page, '佐藤 太郎', '2');

  await page.getByText('Cancel this booking').click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await page.getByText('This ticket was cancelled.').first().waitFor();
  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 0 });
});

test("a ticket's page cancels only that ticket", async () => {
  const organizer = await createTicketOrganizer(server);
  const page = await openBookingPage(organizer);
  await submitBooking(page, '佐藤 太郎', '2');

  await page.getByRole('link', { name: 'Send or cancel this ticket only' }).last().click();
  await page.getByText('Cancel this ticket', { exact: true }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await page.getByText('This ticket was cancelled.').waitFor();
  expect(await getTicketOverview(organizer)).toMatchObject({ issuedCount: 1 });
});

test('markup in the name, title and venue appears as text', async () => {
  const page = await openBookingPage(await createTicketOrganizer(server, { title: MARKUP, venue: MARKUP }));

  await submitBooking(page, MARKUP);

  expect(await page.getByText(MARKUP, { exact: true }).count()).toBe(3);
  expect(await page.locator('img, i').count()).toBe(0);
});

test('the booking page of an unpublished concert does not exist', async () => {
  const { concertId } = await createTicketOrganizer(server, { status: 'submitted' });

  expect((await fetch(`${server.url}/concerts/${concertId}/book`)).status).toBe(404);
});

test("an invitation's page links to the scanner in the app", async () => {
  const { code } = await createDoorInvitation(await createTicketOrganizer(server));

  const page = await browser.openPage(`${server.url}/door/${code}`);

  expect(await page.getByRole('link', { name: 'Scan tickets in the app' }).getAttribute('href')).toBe(
    `windband://door/${code}`,
  );
});

test("an invitation's page gives the concert's date as its last valid one", async () => {
  server.clock.setTime('2030-03-01T12:00:00+09:00');
  const { code } = await createDoorInvitation(await createTicketOrganizer(server, { date: '2030-03-20' }));

  const page = await browser.openPage(`${server.url}/door/${code}`);

  expect(await page.locator('main').innerText()).toContain('Valid through Wed, Mar 20, 2030.');
});

test("a booking's page says that its concert was withdrawn, instead of confirming the booking", async () => {
  const organizer = await createTicketOrganizer(server);
  const page = await openBookingPage(organizer);
  await submitBooking(page, '佐藤 太郎');

  await organizer.client.organizers.withdrawConcert({ concertId: organizer.concertId });
  await page.reload();

  expect(await page.locator('.notice:visible').allInnerTexts()).toEqual([expect.stringContaining('no longer listed')]);
});

test("a ticket's page does not link to a concert that is in review", async () => {
  const { code } = await issueTicket(await createTicketOrganizer(server, { status: 'submitted' }));

  const page = await browser.openPage(`${server.url}/tickets/${code}`);

  expect(await page.getByRole('link', { name: 'Concert details and program' }).count()).toBe(0);
});

test('the booking page shows the terms of admission', async () => {
  const page = await openBookingPage(await createTicketOrganizer(server, { admissionNote: '当日500円' }));

  expect(await page.getByText('当日500円').count()).toBe(1);
});

test("a used ticket's page gives its check-in time in Asia/Tokyo", async () => {
  const organizer = await createTicketOrganizer(server);
  const { code } = await issueTicket(organizer);
  server.clock.setTime('2030-03-20T04:35:00Z');
  await scanTicket(organizer, code);

  const response = await fetch(`${server.url}/tickets/${code}`);

  expect(await response.text()).toContain('13:35に入場済み');
});

test("an expired invitation's page says to ask for a new one", async () => {
  const { code, expiresAt } = await createDoorInvitation(await createTicketOrganizer(server));
  server.clock.setTime(expiresAt);

  const response = await fetch(`${server.url}/door/${code}`);

  expect(await response.text()).toContain('新しい招待を依頼してください');
});
