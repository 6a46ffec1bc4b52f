/**
 * Every dependency that does I/O. An entry creates it and hands it to `App`.
 *
 * @typedef {BackendServices & DeviceServices & ProviderServices} Services
 *
 * @typedef {object} BackendServices
 * @property {ReturnType<typeof import('./authentication').createAuthentication>} authentication
 * @property {ReturnType<typeof import('./database').createDatabase>} database Listeners, and the writes behind `api`.
 * @property {(query: object) => Promise<object[]>} readHistory Reads every result of a list query.
 * @property {(name: string, input?: object) => Promise<object>} callFunction The transport behind `api`.
 *
 * @typedef {ReturnType<typeof import('./device/deviceServices').createDeviceServices>} DeviceServices
 *
 * @typedef {object} ProviderServices
 * @property {{setUser: (uid: ?string) => void, reportError: (error: Error) => void}} crashReporter
 * @property {import('./providers').MediaStore} mediaStore
 * @property {import('./providers').PaymentGateway} paymentGateway
 * @property {import('./providers').PushService} pushService
 */
