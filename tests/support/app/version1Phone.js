import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { copyFixtureWithNewIds, loadServerData } from '../version1Fixture';
import { createTestServices, quitApp } from './lifecycle';
import { manager } from './manager';
import { phone } from './phone';

/** Leaves Firebase Auth's own session in AsyncStorage, without running the app. */
async function persistSignIn({ email, password }) {
  createTestServices();
  await signInWithEmailAndPassword(getAuth(), email, password);
  await quitApp();
}

/** Puts the server and the phone in the state that version 1 left, with the app closed. Resolves to the tenant. */
export async function loadVersion1Phone() {
  const fixture = copyFixtureWithNewIds();
  const { asyncStorage, files } = fixture.phone;
  const tenant = await loadServerData(manager, fixture);
  await persistSignIn(tenant);
  await AsyncStorage.multiSet(
    Object.entries(asyncStorage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  for (const [name, base64] of Object.entries(files)) {
    phone.files.set(`${phone.documentDirectory}/${name}`, Buffer.from(base64, 'base64'));
  }
  return tenant;
}
