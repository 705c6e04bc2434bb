import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { BillingDetailsScreen } from '@/components/documents/billing-details-screen';
import { DocumentListScreen } from '@/components/documents/document-list-screen';
import { DocumentScreen } from '@/components/documents/document-screen';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createInvoice } from '@/dev/testing/documents';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

describe('the list', () => {
  it('opens a document from its row', async () => {
    apiServer.use(http.get('/documents', () => createPageResponse([createInvoice()])));
    renderScreen(<DocumentListScreen />);

    await pressButton(/INV-000001/);

    expect(getCurrentHref()).toBe('/documents/entry-1');
  });

  it.each([
    ['الشعار', 'الشعار'],
    ['', createInvoice().job_title],
  ])('titles the row of milestone_title "%s" as "%s"', async (milestone_title, expectedTitle) => {
    apiServer.use(
      http.get('/documents', () => createPageResponse([createInvoice({ milestone_title })])),
    );

    renderScreen(<DocumentListScreen />);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('explains what will appear in it', async () => {
    apiServer.use(http.get('/documents', () => createPageResponse([])));

    renderScreen(<DocumentListScreen />);

    expect(await screen.findByText(i18n.t('documents.emptyBody'))).toBeOnTheScreen();
  });
});

describe('a document', () => {
  const printable = { file_name: 'INV-000001.pdf', html: '<p>فاتورة</p>' };

  function renderDocument(document = createInvoice()) {
    apiServer.use(
      http.get('/documents/{document_id}', ({ response }) => response(200).json(document)),
      http.get('/documents/{document_id}/printable', ({ response }) =>
        response(200).json(printable),
      ),
    );
    renderScreen(<DocumentScreen documentId={document.id} />);
  }

  it("shows an invoice's VAT and QR code", async () => {
    renderDocument();

    expect(await screen.findByText(/3\.91/)).toBeOnTheScreen();
    expect(screen.getByLabelText(i18n.t('documents.qrCode'))).toBeOnTheScreen();
  });

  it('names the wallet as the destination of a refund that went there', async () => {
    renderDocument(createInvoice({ kind: 'refund_receipt', is_wallet_refund: true, qr_svg: null }));

    expect(await screen.findByText(i18n.t('wallet.title'))).toBeOnTheScreen();
  });

  it("shares the server's page under its file name", async () => {
    renderDocument();

    await pressButton(i18n.t('documents.share'));

    const page = { html: printable.html, name: printable.file_name };
    await waitFor(() => expect(getAdapters().printer.sharePdf).toHaveBeenCalledWith(page));
  });

  it('reports a failure to print', async () => {
    jest.mocked(getAdapters().printer.sharePdf).mockRejectedValue(new Error('Disk full.'));
    renderDocument();

    await pressButton(i18n.t('documents.share'));

    expect(await screen.findByText(i18n.t('common.errors.error'))).toBeOnTheScreen();
  });

  it('cannot be shared offline', async () => {
    renderDocument();
    const button = await screen.findByRole('button', { name: i18n.t('documents.share') });

    act(() => onlineManager.setOnline(false));

    expect(button).toBeDisabled();
  });

  it('is not found for another user', async () => {
    apiServer.use(
      http.get('/documents/{document_id}', () => createErrorResponse(404, 'not_found')),
    );

    renderScreen(<DocumentScreen documentId="entry-1" />);

    expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
  });
});

it('keeps a refused VAT number in the billing form, with the reason', async () => {
  apiServer.use(
    http.get('/billing-details', ({ response }) =>
      response(200).json({ company_name: '', vat_number: '' }),
    ),
    http.put('/billing-details', () =>
      createErrorResponse(400, 'invalid_saudi_vat_number', { attr: 'vat_number' }),
    ),
  );
  renderScreen(<BillingDetailsScreen />);
  fireEvent.changeText(await screen.findByLabelText(i18n.t('documents.vatNumber')), '123');

  await pressButton(i18n.t('common.actions.save'));

  const message = i18n.t('documents.errors.invalid_saudi_vat_number');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('123')).toBeOnTheScreen();
});
