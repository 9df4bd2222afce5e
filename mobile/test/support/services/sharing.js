export default () => ({ shareText: jest.fn(async () => {}), shareDownload: jest.fn(async () => {}) });
