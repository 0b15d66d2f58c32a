import { createRequire } from "node:module"
import { join } from "node:path"
import { parse } from "@bacons/xcode/json"

import { readText } from "./sourceFiles"

const { default: plist } = createRequire(import.meta.url)("@expo/plist")

export const APP = "Fernkey"
export const EXTENSION = "FernkeyAutoFill"

const { objects, rootObject } = parse(readText("ios/Fernkey.xcodeproj/project.pbxproj"))

/** The path of each file reference from the repository's root, by the reference's id. */
export const referencedPaths = new Map(listReferences(objects[rootObject].mainGroup, "ios"))

function listReferences(id, parentPath) {
  const { children, path = "", sourceTree } = objects[id]
  const ownPath = join(sourceTree === "<group>" ? parentPath : `$(${sourceTree})`, path)
  return children?.flatMap((childId) => listReferences(childId, ownPath)) ?? [[id, ownPath]]
}

export function readPlist(path) {
  return plist.parse(readText(path))
}

export function readTarget(name) {
  const targets = objects[rootObject].targets.map((id) => objects[id])
  const target = targets.find((candidate) => candidate.name === name)
  const phases = target.buildPhases.map((id) => objects[id])

  function listPhaseFiles(isa) {
    const fileIds = phases.find((phase) => phase.isa === isa)?.files ?? []
    return fileIds.map((id) => referencedPaths.get(objects[id].fileRef)).sort()
  }

  return {
    sources: listPhaseFiles("PBXSourcesBuildPhase"),
    resources: listPhaseFiles("PBXResourcesBuildPhase"),
    embeddedProducts: listPhaseFiles("PBXCopyFilesBuildPhase"),
    scriptPhases: phases.filter((phase) => phase.shellScript),
    dependencyNames: target.dependencies.map((id) => objects[objects[id].target].name),
    buildSettings: objects[target.buildConfigurationList].buildConfigurations.map(
      (id) => objects[id].buildSettings
    ),
    info: readPlist(`ios/${name}/Info.plist`),
  }
}
