import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkspace, WORKSPACE_PATH } from '../../../../dev/testing/accountFixtures';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createErrorResponse } from '../../../../dev/testing/stubServer';
import { buildFileNameExample } from '../templateExamples';
import TemplateFormScreen from '../TemplateFormScreen';
import TemplateListScreen from '../TemplateListScreen';

const UPDATE_ROUTE = `PATCH ${WORKSPACE_PATH}/templates/template-1`;
const TEMPLATE = {
  id: 'template-1',
  docType: 'letter',
  letterheadKey: null,
  letterheadUrl: null,
  styleRules: { font: 'times_new_roman', dateFormat: 'long', salutation: '' },
  footerText: 'Member of the Law Library',
  fileNamePattern: '{client}',
};

const renderWithTemplate = (component, options) =>
  renderScreen(component, {
    params: { templateId: TEMPLATE.id },
    routes: {
      [`GET ${WORKSPACE_PATH}/templates`]: { items: [TEMPLATE] },
      [UPDATE_ROUTE]: ({ body }) => ({ ...TEMPLATE, ...body }),
    },
    ...options,
  });

test('a row of the list opens its template', async () => {
  const { navigationRef } = await renderWithTemplate(TemplateListScreen);

  await pressButton(/^Letter/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TemplateForm',
    params: { templateId: TEMPLATE.id },
  });
});

test('the owner saves a typeface and a footer', async () => {
  const { server } = await renderWithTemplate(TemplateFormScreen);

  await pressControl('radio', 'Garamond');
  await fillField('Footer', 'Payment within 30 days');
  await pressButton('Save');

  await screen.findByText('Template saved');
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    styleRules: { font: 'garamond' },
    footerText: 'Payment within 30 days',
  });
});

test('a failed save keeps the typing and does not open the preview', async () => {
  const { server, navigationRef } = await renderWithTemplate(TemplateFormScreen);
  server.routes[UPDATE_ROUTE] = createErrorResponse(422, {
    fieldErrors: { footerText: 'Use at most 10 lines.' },
  });

  await fillField('Footer', 'Too long');
  await pressButton('Save and preview');

  await screen.findByText('Use at most 10 lines.');
  expect(screen.getByLabelText('Footer')).toHaveDisplayValue('Too long');
  expect(navigationRef.getCurrentRoute().name).not.toBe('PdfPreview');
});

test('the example follows the pattern', async () => {
  await renderWithTemplate(TemplateFormScreen);

  await pressButton('Add Type to the pattern');

  expect(await screen.findByText('Seán Byrne_Letter.pdf')).toBeOnTheScreen();
});

test('an unknown token is named while typing', async () => {
  await renderWithTemplate(TemplateFormScreen);

  await fillField('Pattern', '{judge}');

  expect(
    await screen.findByText('{judge} is not something Backsheet can fill in.'),
  ).toBeOnTheScreen();
});

test('a picked image is uploaded as the letterhead', async () => {
  const { services } = await renderWithTemplate(TemplateFormScreen);
  services.photos.pickPhotos.mockResolvedValue([{ uri: 'file:///letterhead.jpg' }]);

  await pressButton('Use an image');

  await waitFor(() =>
    expect(services.fileTransfer.uploadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: 'file:///letterhead.jpg',
        url: expect.stringMatching(/template-1\/letterhead$/),
      }),
    ),
  );
});

test('a clerk can read and preview a template but not change it', async () => {
  await renderWithTemplate(TemplateFormScreen, { workspace: buildWorkspace({ role: 'clerk' }) });

  await screen.findByText(TEMPLATE.footerText);
  expect(screen.getByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save|Use an image/ })).toBeNull();
});

test.each([
  ['{date}_{client}_{type}', '2027-01-08_Seán Byrne_Fee Note.pdf'],
  ['{ Reference }: fees?', 'BYR-014 fees.pdf'],
  ['???', 'Fee Note.pdf'],
])('the example for %j is %j', (pattern, expected) => {
  expect(buildFileNameExample(pattern, 'Fee note', new Date(2027, 0, 8))).toBe(expected);
});
