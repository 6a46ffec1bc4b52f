import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const AppStoresContext = createContext(null);
export const TenantStoresContext = createContext(null);
export const TenancyContext = createContext(null);

export const useServices = () => use(ServicesContext);
export const useAppStores = () => use(AppStoresContext);
export const useTenantStores = () => use(TenantStoresContext);

/** Returns the tenancy of the home that the tenant is looking at. */
export const useTenancy = () => use(TenancyContext);

export const useSession = (selector) => useStore(useAppStores().session, selector);
export const useDevice = (selector) => useStore(useAppStores().device, selector);
