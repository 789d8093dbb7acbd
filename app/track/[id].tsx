export { TrackSummaryScreen as default } from '@features/routes/TrackSummaryScreen';
