import path from 'node:path';

export const projectDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(projectDirectory, 'server');
export const buildDirectory = path.join(projectDirectory, 'build');
