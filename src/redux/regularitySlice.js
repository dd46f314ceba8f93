import { createSelector, createSlice } from '@reduxjs/toolkit';

import { rallyDeactivated, selectCockpit } from './cockpitSlice';

const initialState = {
  status: 'loading',
  tests: [],
  /** Runs change before they are written, so they are read only when the rally is loaded. */
  runs: [],
  /** A finished test whose "Run again" was tapped. */
  rearmedTestId: null,
  lastTapAt: null,
};

/** The regularity tests of the active rally. */
export const regularitySlice = createSlice({
  name: 'regularity',
  initialState,
  reducers: {
    testsLoaded(state, { payload: tests }) {
      if (state.status !== 'ready') state.runs = tests.flatMap(({ runs }) => runs);
      state.tests = tests.map(({ runs, ...test }) => test);
      state.runs = state.runs.filter(({ testId }) => tests.some(({ id }) => id === testId));
      state.status = 'ready';
    },
    testsLoadFailed(state) {
      state.status = 'error';
    },
    runChanged(state, { payload: run }) {
      state.runs = [...state.runs.filter(({ id }) => id !== run.id), run];
      state.rearmedTestId = null;
    },
    runRemoved(state, { payload: run }) {
      state.runs = state.runs.filter(({ id }) => id !== run.id);
      state.rearmedTestId = run.testId;
    },
    testRearmed(state, { payload: testId }) {
      state.rearmedTestId = testId;
    },
    chronometerTapped(state, { payload: t }) {
      state.lastTapAt = t;
    },
  },
  extraReducers(builder) {
    builder.addCase(rallyDeactivated, () => initialState);
  },
  selectors: {
    selectRegularity: (state) => state,
    selectRunningRun: (state) => state.runs.find((run) => run.state === 'running') ?? null,
  },
});

export const {
  chronometerTapped,
  runChanged,
  runRemoved,
  testRearmed,
  testsLoaded,
  testsLoadFailed,
} = regularitySlice.actions;
export const { selectRegularity, selectRunningRun } = regularitySlice.selectors;

/** Each test with its `state` and, unless it is ready, its latest `run`. */
export const selectTests = createSelector(selectRegularity, ({ tests, runs, rearmedTestId }) =>
  tests.map((test) => {
    const run =
      test.id === rearmedTestId ? null : runs.findLast(({ testId }) => testId === test.id);
    return { ...test, run: run ?? null, state: run?.state ?? 'ready' };
  }),
);

/** A running test stays selected until it finishes. */
export const selectCurrentTest = createSelector(
  selectTests,
  (state) => selectCockpit(state).selectedTestId,
  (tests, selectedTestId) =>
    tests.find(({ state }) => state === 'running') ??
    tests.find(({ id }) => id === selectedTestId) ??
    tests.find(({ state }) => state === 'ready') ??
    tests.at(-1) ??
    null,
);

/** The first ready test after the current one, or else any other ready test. */
export const selectNextTest = createSelector(selectTests, selectCurrentTest, (tests, current) => {
  const readyTests = tests.filter((test) => test.state === 'ready' && test !== current);
  return readyTests.find(({ order }) => order > current.order) ?? readyTests[0] ?? null;
});
