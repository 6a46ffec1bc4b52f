// Fault tests make jobs log errors on purpose. The tests assert on the stored result instead.
jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));
