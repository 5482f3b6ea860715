import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-app-context';
import { useNotices } from '@/hooks/use-notices';
import { loadCourseFile } from '@/services/course-file';
import { deleteCachedFiles } from '@/services/image-import';
import type { CourseEvent } from '@/types/course-event';
import type { PickedFile } from '@/types/files';

type Reading =
  | { status: 'loading' }
  | { status: 'ready'; event: CourseEvent }
  | { status: 'failed'; error: unknown };

/** Takes ownership of the picked file, whose cached copy is deleted once it has been read. */
export function useCourseFile(initialFile: PickedFile) {
  const services = useServices();
  const { showFailure } = useNotices();
  const [file, setFile] = useState(initialFile);
  const [reading, setReading] = useState<Reading>({ status: 'loading' });

  useEffect(() => {
    void loadCourseFile(services.files, file)
      .then((event) => setReading({ status: 'ready', event }))
      .catch((error: unknown) => setReading({ status: 'failed', error }))
      .finally(() => deleteCachedFiles(services, [file.path]));
  }, [services, file]);

  const pickOtherFile = async () => {
    const otherFile = await services.documentPicker.pickDocument().catch(showFailure);
    if (!otherFile) return;
    setReading({ status: 'loading' });
    setFile(otherFile);
  };

  return { fileName: file.name, reading, pickOtherFile };
}
