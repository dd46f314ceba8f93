import { useDispatch, useSelector } from 'react-redux';

import { loadTests, selectRegularity } from '../redux';
import { ErrorView, LoadingView } from './StateView';

/** Shows `children` once the active rally's tests are loaded. */
export function TestsLoadGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector((state) => selectRegularity(state).status);
  if (status === 'error') return <ErrorView onRetry={() => dispatch(loadTests())} />;
  return status === 'loading' ? <LoadingView /> : children;
}
