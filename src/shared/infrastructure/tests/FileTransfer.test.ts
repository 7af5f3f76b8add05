import { PICKED_PDF } from '../../../../dev/testing/testFiles';
import { setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';
import { createServices } from '../../../app/bootstrap/createServices';

const server = setUpTestServer();

async function uploadPdf() {
  const { device, query } = await createAdmin(server);
  const { api, fileTransfer } = await createServices(device);
  const { data } = await api.uploadFile({
    query,
    ...(await fileTransfer.buildUploadOptions(PICKED_PDF.file)),
  });
  const downloadFile = (id = data.id) =>
    fileTransfer.downloadFile({ url: '/files/{id}', path: { id }, query }, { fileName: 'a.pdf' });
  return { downloadFile };
}

describe('FileTransfer', () => {
  it('downloads an uploaded file after refreshing an expired session', async () => {
    const { downloadFile } = await uploadPdf();
    await setServerClock(server, '2027-01-13T00:00:00Z');

    const response = await fetch(await downloadFile());

    expect(await response.text()).toBe('%PDF-1.7\n');
  });

  it('rejects a download that the server refuses', async () => {
    const { downloadFile } = await uploadPdf();

    await expect(downloadFile('00000000-0000-4000-8000-000000000000')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
