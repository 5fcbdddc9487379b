export { writeCameraFeeds as default } from '@/dev/harness/chromium';
