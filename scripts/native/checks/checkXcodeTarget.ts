import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import path from 'node:path';
import { IOS_SOURCE_DIRECTORY, PROJECT_ROOT, readSourceFiles } from '../project';

const PROJECT_FILE = 'ios/Pacepin.xcodeproj/project.pbxproj';

/** The app target compiles exactly the source files on disk. */
export function checkXcodeTarget(): string[] {
  const project = XcodeProject.open(path.join(PROJECT_ROOT, PROJECT_FILE));
  const target = project.rootObject.getMainAppTarget('ios');
  if (!target) {
    return [`${PROJECT_FILE}: no iOS app target`];
  }
  const compiledPaths = target
    .getSourcesBuildPhase()
    .props.files.map(buildFile => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map(fileReference => path.relative(PROJECT_ROOT, fileReference.getRealPath()));
  const sourcePaths = readSourceFiles(IOS_SOURCE_DIRECTORY, /\.(swift|mm?)$/).map(
    ({ filePath }) => filePath,
  );
  return [
    ...sourcePaths
      .filter(filePath => !compiledPaths.includes(filePath))
      .map(filePath => `${filePath}: not in the target's Sources phase`),
    ...compiledPaths
      .filter(filePath => !sourcePaths.includes(filePath))
      .map(filePath => `${filePath}: in the target's Sources phase but not on disk`),
  ];
}
