import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ServiceContext } from '../services/serviceContext';
import { toServiceFailure, type ServiceFailure } from '../services/ServiceError';

type ServiceCall = (context: ServiceContext) => Promise<unknown>;

/** The base query of every API: an endpoint's `query` returns the service call to run. */
export const runServiceCall: BaseQueryFn<ServiceCall, unknown, ServiceFailure> = async (
  serviceCall,
  { extra },
) => {
  try {
    return { data: (await serviceCall(extra as ServiceContext)) ?? null };
  } catch (error) {
    return { error: toServiceFailure(error) };
  }
};
