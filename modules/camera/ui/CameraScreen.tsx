import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { cameraPair, useSavedPair } from '../data/camera-pair';
import { pickPhoto } from '../data/gallery';
import { watchOutsidePhotos } from '../data/outside-photos';
import { PhotoSession } from '../logic/photo-session';
import { PhotoResult } from './PhotoResult';
import { Viewfinder } from './Viewfinder';

export default function CameraScreen() {
  const [session, setSession] = useState<PhotoSession>();
  const open = useCallback((uri: string) => setSession(new PhotoSession(uri, cameraPair())), []);
  const close = useCallback(() => setSession(undefined), []);
  const pick = () => void pickPhoto().then((uri) => uri && open(uri));

  useEffect(() => watchOutsidePhotos(open), [open]);

  useEffect(() => {
    if (!session) return undefined;
    void session.resume();
    const stopFollowing = useSavedPair.subscribe(() => void session.setPair(cameraPair()));
    return () => {
      stopFollowing();
      session.close();
    };
  }, [session]);

  useFocusEffect(
    useCallback(() => {
      if (!session || Platform.OS !== 'android') return undefined;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => listening.remove();
    }, [session, close]),
  );

  return session ? (
    <PhotoResult key={session.operation.id} session={session} onClose={close} onGallery={pick} />
  ) : (
    <Viewfinder onPhoto={open} onGallery={pick} />
  );
}
