import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
