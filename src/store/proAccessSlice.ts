import { createAsyncThunk, createSlice, isFulfilled } from '@reduxjs/toolkit';
import { applyBillingResult, refreshProAccess, type ProAccess } from '../services/entitlementService';
import type { ServiceContext } from '../services/serviceContext';
import type { ProPlan } from '../types/enums';

const createServiceThunk = createAsyncThunk.withTypes<{ extra: ServiceContext }>();

export const refreshEntitlement = createServiceThunk('proAccess/refresh', (_: void, { extra }) =>
  refreshProAccess(extra),
);

export const purchasePlan = createServiceThunk('proAccess/purchase', async (plan: ProPlan, { extra }) =>
  applyBillingResult(extra, await extra.billing.purchasePlan(plan)),
);

export const restorePurchases = createServiceThunk('proAccess/restore', async (_: void, { extra }) =>
  applyBillingResult(extra, await extra.billing.restorePurchases()),
);

const initialState: ProAccess = { isPro: false, plan: null };

export const proAccessSlice = createSlice({
  name: 'proAccess',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      isFulfilled(refreshEntitlement, purchasePlan, restorePurchases),
      (_, action) => action.payload.access,
    ),
});
