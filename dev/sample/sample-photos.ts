// Sample meals of one dish share its files, as hard links would, so a large sample fills quickly.

export const samplePhotoId = (dish: number, meal: number) => `sample-${dish}-${meal}`;

export const sharedSamplePath = (path: string) => path.replace(/(\/sample-\d+)-\d+/, '$1');
