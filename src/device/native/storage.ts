import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { withBatchedKeys } from './batchedKeys';

export const storage = withBatchedKeys(createAsyncStorage('tidemark'));
