export { ParticipantsScreen as default } from "@splitter/app/features/participants/screen";
