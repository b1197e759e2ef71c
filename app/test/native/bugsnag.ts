const Bugsnag = { start: jest.fn(), notify: jest.fn(), isStarted: () => Bugsnag.start.mock.calls.length > 0 };

export default Bugsnag;
