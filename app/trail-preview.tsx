export { TrailPreviewScreen as default } from '@features/trail-preview/TrailPreviewScreen';
