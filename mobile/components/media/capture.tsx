import { present } from '@/lib/overlays';
import { CameraView } from './CameraView';

export const capture = (): Promise<string | undefined> => present<string>((close) => <CameraView onClose={close} />);
