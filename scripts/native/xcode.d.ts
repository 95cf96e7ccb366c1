// The xcode package ships no types. These cover what checkXcodeProject.ts reads.
declare module 'xcode' {
  export interface ProjectObject {
    path?: string;
    children?: { value: string }[];
    files?: { value: string }[];
    fileRef?: string;
    buildSettings?: Record<string, unknown>;
  }

  /** Maps an object's ID to the object. */
  export type ProjectSection = Record<string, ProjectObject>;

  export interface ParsedProject {
    hash: {
      project: {
        objects: Record<
          | 'PBXBuildFile'
          | 'PBXFileReference'
          | 'PBXGroup'
          | 'PBXResourcesBuildPhase'
          | 'XCBuildConfiguration',
          ProjectSection
        >;
      };
    };
    getFirstProject(): { firstProject: { mainGroup: string } };
  }

  export function project(path: string): { parseSync(): ParsedProject };
}
