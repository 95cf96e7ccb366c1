export interface PatternTripsParams {
  title: string;
}
