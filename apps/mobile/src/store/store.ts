import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { appendFailure } from '../async/failure-order';
import type { LocalData } from '../database/local-data';
import type { Failure } from '../errors/app-error';

interface EditFailure {
  /** The id of the outbox entry. */
  id: string;
  failure: Failure;
}

/** What the sync engine is doing. Not persisted. */
interface SyncActivity {
  isConnected: boolean;
  /** Whether `databaseEpoch` was read since the account was opened. A restore ends all sessions. */
  hasCheckedEpoch: boolean;
  /** Why the last attempt failed, while the engine retries with backoff. */
  recordFailure: Failure | null;
  uploadFailure: Failure | null;
  /** The last transient failure of each outbox entry that had one, the most recent last. */
  editFailures: EditFailure[];
  /** `progress` is from 0 to 1. */
  activeUpload: { documentId: string; progress: number } | null;
}

const INITIAL_DATA: LocalData = {
  server: null,
  outbox: [],
  uploads: [],
  fileSha256s: [],
  unreachableSince: null,
};
const INITIAL_ACTIVITY: SyncActivity = {
  isConnected: true,
  hasCheckedEpoch: false,
  recordFailure: null,
  uploadFailure: null,
  editFailures: [],
  activeUpload: null,
};

const dataSlice = createSlice({
  name: 'data',
  initialState: INITIAL_DATA,
  reducers: { dataCommitted: (_state, { payload }: PayloadAction<LocalData>) => payload },
});

const activitySlice = createSlice({
  name: 'activity',
  initialState: INITIAL_ACTIVITY,
  reducers: {
    activityChanged(state, { payload }: PayloadAction<Partial<SyncActivity>>) {
      Object.assign(state, payload);
    },
    editFailed(state, { payload }: PayloadAction<EditFailure>) {
      state.editFailures = appendFailure(state.editFailures, payload);
    },
  },
});

export const { dataCommitted } = dataSlice.actions;
export const { activityChanged, editFailed } = activitySlice.actions;

export function createStore(data: LocalData) {
  const store = configureStore({
    reducer: { data: dataSlice.reducer, activity: activitySlice.reducer },
    // The development checks would walk every record on each action. Immer freezes the state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  store.dispatch(dataCommitted(data));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;

export const useAppSelector = useSelector.withTypes<RootState>();
