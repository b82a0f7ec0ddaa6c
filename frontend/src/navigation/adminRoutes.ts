import type { CatalogCrop, Content, CropStage, Rule, TaskTemplate, User } from '@ritumitra/domain';

export type AdminTabRoutes = {
  ContentList: undefined;
  CropList: undefined;
  StationList: undefined;
  UserList: undefined;
  Settings: undefined;
};

/** A form receives the record that it edits, so a refetch never replaces what was typed. */
export type AdminRoutes = {
  AdminTabs: undefined;
  ContentGroup: { groupId: string };
  /** `groupItems` holds the stored languages of the item; a new `content` is not among them. */
  ContentForm: { content: Content; groupItems: Content[] };
  CropDetail: { cropId: string };
  CropForm: { crop: CatalogCrop } | undefined;
  WaterUseForm: { crop: CatalogCrop };
  StageDetail: { cropId: string; stageKey: string };
  StageForm: { crop: CatalogCrop; stage?: CropStage };
  TemplateForm: { crop: CatalogCrop; stage: CropStage; template?: TaskTemplate };
  RuleForm: { crop: CatalogCrop; rule: Rule };
  StationRegistration: undefined;
  RegisteredStation: { serial: string };
  AppointmentForm: { user: User } | undefined;
  CareNumberForm: { careNumber: string };
};
