import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createContext, use } from 'react';
import { createFunctionCaller, type FunctionCaller } from './callFunction';
import type { AppConfig } from './config';
import type { PlatformServices } from './platform/platformServices';

/** Everything that an entry point hands to the app. */
export interface Services {
  config: AppConfig;
  platform: PlatformServices;
  auth: Auth;
  firestore: Firestore;
  callFunction: FunctionCaller;
}

export function createServices(config: AppConfig, platform: PlatformServices): Services {
  const app = initializeApp(config.firebase);
  const auth = initializeAuth(app, { persistence: platform.authPersistence });
  const callFunction = createFunctionCaller(getFunctions(app), auth, config.functionsBaseUrl);
  return { config, platform, auth, firestore: getFirestore(app), callFunction };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
