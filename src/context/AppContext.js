import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const AppStoresContext = createContext(null);
export const TenantStoresContext = createContext(null);
export const TenancyContext = createContext(null);
export const HomeClockContext = createContext(null);
export const ScreenHomeNameContext = createContext(null);

/** @returns {import('../services/types').Services} */
export const useServices = () => use(ServicesContext);

/** @returns {import('../stores/appStores').AppStores} */
export const useAppStores = () => use(AppStoresContext);

/** @returns {import('../stores/tenantStores').TenantStores} */
export const useTenantStores = () => use(TenantStoresContext);

/** @returns {import('../services/api').Api} */
export const useApi = () => useAppStores().api;

/** Returns the tenancy of the screen's home. Its id never changes while the screen is mounted. */
export const useTenancy = () => use(TenancyContext);

/** Returns the name of the screen's home, or null if the tenant has one home or the screen belongs to the account. */
export const useScreenHomeName = () => use(ScreenHomeNameContext);

export const useSession = (selector) => useStore(useAppStores().session, selector);
export const useLanguage = () => useStore(useAppStores().languageStore, (state) => state.language);
export const useDevice = (selector) => useStore(useAppStores().device, selector);
