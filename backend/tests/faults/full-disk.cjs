// Preloaded into the backend's processes: while FULL_DISK_FLAG exists, no file can be written to.
const fs = require('node:fs');

const { writeSync } = fs;
fs.writeSync = (fd, ...rest) => {
  if (fs.existsSync(process.env.FULL_DISK_FLAG) && fs.fstatSync(fd).isFile()) {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(fd, ...rest);
};
