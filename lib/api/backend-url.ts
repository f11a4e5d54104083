import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.backendUrl as string | undefined;

export const backendUrl = (configured ?? 'http://127.0.0.1:8787').replace(/\/+$/, '');
