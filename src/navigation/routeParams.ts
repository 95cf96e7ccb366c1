import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Coordinates, PhotoFile } from '../types/entities';
import type { ProFeature } from '../types/enums';
import type { PatternTripsParams } from '../types/patterns';

/** Startup adds `draftValues` to an editor's route when it restores a draft. */
export interface DraftParams {
  draftValues?: object;
}

/** Prefills a new trip: Hunt here passes `spotId`, and Hunt here again passes `templateTripId`. */
export interface NewTripParams {
  spotId?: string;
  templateTripId?: string;
}

export type TabParamList = {
  Trips: undefined;
  /** `focus` centres the map at stand zoom; with `tripId`, the map shows that trip's wind. */
  Map: { focus: Coordinates; tripId?: string } | undefined;
  Today: undefined;
  Patterns: undefined;
  Spots: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TripEditor: DraftParams & NewTripParams & { tripId?: string; opensWeather?: boolean };
  TripDetail: { tripId: string };
  SightingEditor: DraftParams & { tripId: string; sightingId?: string };
  SightingDetail: { sightingId: string };
  HarvestEditor: DraftParams & { tripId: string; harvestId?: string };
  HarvestDetail: { harvestId: string };
  SignEditor: DraftParams & { signId?: string; tripId?: string; spotId?: string; coordinates?: Coordinates };
  SignDetail: { signId: string };
  SpotEditor: DraftParams & { spotId?: string; coordinates?: Coordinates };
  SpotDetail: { spotId: string };
  PhotoViewer: { photos: PhotoFile[]; initialIndex: number };
  PatternTrips: PatternTripsParams;
  Paywall: { feature?: ProFeature };
  Settings: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
