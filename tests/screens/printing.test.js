import { screen } from '@testing-library/react-native';
import { PrintQueueScreen } from '../../src/screens/printing/PrintQueueScreen';
import { PrintScreen } from '../../src/screens/printing/PrintScreen';
import { buildPage } from '../factories/account';
import { buildPrintJob, buildQueueCounts } from '../factories/orders';
import { fillField, pressControl, renderScreen } from '../support/renderScreen';
import { refuseWith } from '../support/services';

const SEND_LABEL = /^Send to print/;

describe('PrintScreen', () => {
  const renderPrint = (responses) =>
    renderScreen(PrintScreen, {
      responses: {
        'GET /print-jobs': buildPage([]),
        'POST /print-jobs': buildPrintJob(),
        ...responses,
      },
    });

  async function renderWithFile(values, responses) {
    const view = await renderPrint(responses);
    const file = { name: 'Contrato.pdf', uri: 'file:///a', sizeBytes: 2048, formPart: 'content' };
    view.services.files.pickDocument.mockResolvedValue({ ...file, ...values });
    await pressControl(/Choose a file/);
    return view;
  }

  it('uploads the file with its options and the page price on screen', async () => {
    const { server } = await renderWithFile();
    await pressControl('More: Copies');
    await pressControl('Colour', 'tab');
    await pressControl('Both sides', 'switch');
    await fillField('Note for reception', 'Staple');

    await pressControl('Send to print · R$ 1,50 a page');

    const [{ body }] = server.getRequests('POST /print-jobs');
    expect(Object.fromEntries(body.entries())).toEqual({
      file: 'content',
      fileName: 'Contrato.pdf',
      copies: '2',
      color: 'true',
      duplex: 'true',
      note: 'Staple',
      expectedPagePriceCents: '150',
    });
  });

  it('clears the file after the upload', async () => {
    await renderWithFile();

    await pressControl(SEND_LABEL);

    expect(screen.getByText('Choose a file')).toBeOnTheScreen();
  });

  it.each([{ name: 'peticao.DOCX' }, { name: 'foto.jpeg' }, { sizeBytes: 20_971_520 }])(
    'accepts %j',
    async (file) => {
      await renderWithFile(file);

      expect(screen.getByRole('button', { name: SEND_LABEL })).toBeEnabled();
    },
  );

  it.each([
    [{ sizeBytes: 20_971_521 }, 'Contrato.pdf is too large (20,1 MB). The limit is 20 MB.'],
    [{ sizeBytes: 0 }, /empty or could not be read/],
    [{ name: 'Contrato.pdf.zip' }, /Accepted types: PDF, DOCX, JPG, PNG/],
  ])('refuses %j before the upload', async (file, expectedMessage) => {
    await renderWithFile(file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND_LABEL })).toBeDisabled();
  });

  it('reports a file that the picker cannot copy', async () => {
    const { services } = await renderPrint();
    services.files.pickDocument.mockRejectedValue(new Error('Failed to read the document'));

    await pressControl(/Choose a file/);

    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  });

  it('keeps the file when the picker is cancelled', async () => {
    const { services } = await renderWithFile();
    services.files.pickDocument.mockResolvedValue(null);

    await pressControl(/Change/);

    expect(screen.getByText('Contrato.pdf')).toBeOnTheScreen();
  });

  it('shows the upload progress', async () => {
    function stallUpload({ onUploadProgress }) {
      onUploadProgress({ progress: 0.4 });
      return new Promise(() => {});
    }
    await renderWithFile({}, { 'POST /print-jobs': stallUpload });

    await pressControl(SEND_LABEL);

    expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 });
  });

  it('retries a failed upload with the same Idempotency-Key', async () => {
    const { server } = await renderWithFile({}, { 'POST /print-jobs': refuseWith(504) });
    await pressControl(SEND_LABEL);

    await pressControl('Try again');

    const [first, second] = server.getRequests('POST /print-jobs');
    expect(second.headers['Idempotency-Key']).toMatch(first.headers['Idempotency-Key']);
  });

  it('shows the new page price when an option changes after a failed upload', async () => {
    await renderWithFile({}, { 'POST /print-jobs': refuseWith(504) });
    await pressControl(SEND_LABEL);

    await pressControl('Colour', 'tab');

    expect(screen.getByText('Send to print · R$ 1,50 a page')).toBeOnTheScreen();
  });

  it('cannot send while the page price is unknown', async () => {
    await renderWithFile({}, { 'GET /office': refuseWith(503) });

    expect(screen.getByText('We could not load the page price.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND_LABEL })).toBeDisabled();
  });

  it.each([
    [{ state: 'ready' }, '6 pages × 3 copies Today · R$ 9,00'],
    [{ pages: null, priceCents: null }, '3 copies Today · Pages to be counted'],
    [{ state: 'rejected', reason: 'Too blurry' }, '6 pages × 3 copies Today · Too blurry'],
  ])('describes the job %j', async (values, expectedText) => {
    await renderPrint({ 'GET /print-jobs': buildPage([buildPrintJob(values)]) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('PrintQueueScreen', () => {
  async function renderQueue(values) {
    const { server, ...view } = await renderScreen(PrintQueueScreen, {
      responses: {
        'GET /print-jobs': buildPage([buildPrintJob(values)]),
        'GET /print-jobs/job-1/file': () => [200, [37], { 'content-type': 'application/pdf' }],
        'GET /queue-counts': buildQueueCounts(),
        'PATCH /print-jobs/job-1': buildPrintJob(),
      },
    });
    const getUpdates = () => server.getRequests('PATCH /print-jobs/job-1').map(({ body }) => body);
    return { ...view, getUpdates };
  }

  it.each([
    ['sent', 'Start printing', 'printing'],
    ['printing', 'Mark ready', 'ready'],
    ['ready', 'Mark collected', 'collected'],
  ])('moves a job from %s in one tap', async (state, label, expectedState) => {
    const { getUpdates } = await renderQueue({ state });

    await pressControl(label);

    expect(getUpdates()).toEqual([{ state: expectedState }]);
  });

  it('asks for the pages of an uncounted job before it is ready', async () => {
    const { getUpdates } = await renderQueue({ state: 'printing', pages: null, priceCents: null });
    await pressControl('Mark ready');
    await fillField('Pages in one copy', '12');

    await pressControl('Mark ready');

    expect(getUpdates()).toEqual([{ state: 'ready', pages: 12 }]);
  });

  it('corrects the pages without changing the state', async () => {
    const { getUpdates } = await renderQueue();
    await pressControl('Pages');
    await fillField('Pages in one copy', '4');

    await pressControl('Save');

    expect(getUpdates()).toEqual([{ pages: 4 }]);
  });

  it('does not reject without a reason', async () => {
    const { getUpdates } = await renderQueue();
    await pressControl('Reject');

    await pressControl('Reject print job');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(getUpdates()).toEqual([]);
  });

  it('rejects with a common reason', async () => {
    const { getUpdates } = await renderQueue();
    await pressControl('Reject');
    await pressControl('Needs a password', 'radio');

    await pressControl('Reject print job');

    expect(getUpdates()).toEqual([{ state: 'rejected', reason: 'Needs a password' }]);
  });

  it('disables the file download when offline', async () => {
    const { goOffline } = await renderQueue();

    await goOffline();

    expect(screen.getByRole('button', { name: /Procuração\.pdf/ })).toBeDisabled();
  });

  it('opens the share sheet with the file under its own name', async () => {
    const { services } = await renderQueue();

    await pressControl(/Procuração\.pdf/);

    expect(services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Procuração.pdf', mimeType: 'application/pdf' }),
    );
  });
});
