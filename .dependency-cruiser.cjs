const forbid = (name, from, to) => ({ name, severity: "error", from, to });
const shared = "^src/(rules|validation|utils)/";

module.exports = {
  forbidden: [
    forbid("no-cycles", {}, { circular: true }),
    forbid("only-the-app-imports-the-app", { pathNot: "^src/app/" }, { path: "^src/app/" }),
    forbid(
      "only-the-app-imports-screens",
      { pathNot: "^src/(app|screens)/" },
      { path: "^src/screens/" },
    ),
    forbid(
      "areas-stand-alone",
      { path: "^src/screens/([^/]+)/" },
      { path: "^src/screens/", pathNot: "^src/screens/$1/" },
    ),
    forbid(
      "components-only-present",
      { path: "^src/components/" },
      { path: "^src/(hooks|services)/" },
    ),
    forbid(
      "services-draw-nothing",
      { path: "^src/services/" },
      { path: "^src/(hooks|components)/" },
    ),
    forbid(
      "shared-code-is-pure",
      { path: shared },
      { pathNot: `${shared}|^node_modules/(zod|date-fns|@date-fns|punycode\\.js)/` },
    ),
    forbid(
      "validation-knows-no-rules",
      { path: "^src/(validation|utils)/" },
      { path: "^src/rules/" },
    ),
    forbid(
      "audio-and-photo-services-cannot-reach-the-api",
      { path: "^src/services/(device|voice|scan)/" },
      { path: "^src/services/(api|sync)/|^node_modules/axios/", reachable: true },
    ),
    forbid(
      "only-device-code-opens-microphone-and-camera",
      { pathNot: "^src/services/device/" },
      { path: "^node_modules/(expo-(camera|speech-recognition|mlkit-ocr)|tesseract\\.js)/" },
    ),
    forbid(
      "only-the-api-client-calls-out",
      { pathNot: "^src/services/(api/|account/|platform)" },
      { path: "^node_modules/(axios/|expo/(build/winter/)?fetch)" },
    ),
    forbid(
      "backend-takes-only-shared-code",
      { path: "^backend/" },
      { path: "^src/", pathNot: `${shared}|^src/(i18n/locales/|theme/)` },
    ),
    forbid(
      "big-libraries-stay-out-of-the-launch",
      { pathNot: "^src/components/big-libraries/" },
      {
        path: "^node_modules/(@gorhom|react-native-(chart-kit|gesture-handler|reanimated))/",
        dependencyTypesNot: ["type-only"],
      },
    ),
    forbid("no-test-code-ships", {}, { path: "^testing/" }),
    forbid("app-holds-no-backend", { path: "^src/" }, { path: "^backend/" }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "\\.test\\.tsx?$" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
