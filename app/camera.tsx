export { CameraScreen as default } from '@/modules/camera';
