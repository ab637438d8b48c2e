import anniversary from "./anniversary.json";
import backup from "./backup.json";
import category from "./category.json";
import common from "./common.json";
import diary from "./diary.json";
import errors from "./errors.json";
import expense from "./expense.json";
import form from "./form.json";
import home from "./home.json";
import idol from "./idol.json";
import merch from "./merch.json";
import photo from "./photo.json";
import records from "./records.json";
import reminder from "./reminder.json";
import review from "./review.json";
import search from "./search.json";
import settings from "./settings.json";
import tabs from "./tabs.json";
import ticket from "./ticket.json";
import validation from "./validation.json";

export const ja = {
  anniversary,
  backup,
  category,
  common,
  diary,
  errors,
  expense,
  form,
  home,
  idol,
  merch,
  photo,
  records,
  reminder,
  review,
  search,
  settings,
  tabs,
  ticket,
  validation,
};
