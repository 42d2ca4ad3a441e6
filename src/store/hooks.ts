import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppServices } from '../services/AppServices';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const DependenciesContext = createContext<StoreDependencies | null>(null);

export function useDependencies(): StoreDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}

export function useServices(): AppServices {
  return useDependencies().services;
}
