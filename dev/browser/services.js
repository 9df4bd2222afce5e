// Each file in standIns/ is the service of the same name.
const standIns = Object.entries(import.meta.glob('./standIns/*.js', { eager: true, import: 'default' })).map(
    ([file, standIn]) => [file.match(/(\w+)\.js$/)[1], standIn],
);

const services = {
    ...Object.fromEntries(standIns),
    apiUrl: location.origin,
    // A browser reports no font scale: ?textScale=2 shows the app as a phone set to 200% would.
    textScale: Number(new URLSearchParams(location.search).get('textScale') ?? 1),
};

export default services;
