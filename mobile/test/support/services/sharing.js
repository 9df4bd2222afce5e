export default () => ({
    shareText: jest.fn(async () => {}),
    shareDownload: Object.assign(
        jest.fn(async () => 200),
        { clear: jest.fn(async () => {}) },
    ),
});
