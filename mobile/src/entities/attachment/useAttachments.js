import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@utility-account/rules/attachments.js';
import { useEffect, useRef, useState } from 'react';
import { discardPicked, sizeOfPicked } from '../../shared/device/pickedFiles';
import { chooseFiles, choosePhotos, takePhoto } from '../../shared/device/pickers';

const PICKERS = { camera: takePhoto, photos: choosePhotos, files: chooseFiles };

/** Answers `keep(files)`: their copies are discarded with the component, or at once if it is gone. */
function useKeeper() {
  const kept = useRef(null);
  useEffect(() => {
    kept.current = [];
    return () => {
      kept.current.forEach(discardPicked);
      kept.current = null;
    };
  }, []);
  return (files) => (kept.current ? kept.current.push(...files) : files.forEach(discardPicked));
}

/**
 * The files in a form's `slot`, such as `DOCUMENTS`. After a pick, `problem` says why a file was
 * left out, and `failedSource` names a picker that could not be used.
 */
export function useAttachments(form, slot) {
  const files = form.values[slot.field];
  const room = slot.max - files.length;
  const keep = useKeeper();
  const [outcome, setOutcome] = useState({});

  async function add(source) {
    const picked = await PICKERS[source]({ room, types: slot.types });
    keep(picked);
    const small = picked.filter((file) => sizeOfPicked(file) <= MAX_FILE_BYTES);
    if (small.length > 0) form.setValue(slot.field, [...files, ...small.slice(0, room)]);
    if (small.length < picked.length) return { problem: FILE_TOO_LARGE };
    return small.length > room ? { problem: slot.tooMany } : {};
  }

  return {
    ...outcome,
    files,
    hasRoom: room > 0,
    pick: (source) => add(source).then(setOutcome, () => setOutcome({ failedSource: source })),
    remove(file) {
      const others = files.filter((each) => each !== file);
      form.setValue(slot.field, others);
      setOutcome({});
      discardPicked(file);
    },
  };
}
