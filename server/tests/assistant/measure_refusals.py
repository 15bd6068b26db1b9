"""Print the refusal rules' error rates on the held-out questions, but never the questions."""

import csv
from pathlib import Path

from garita.assistant.refusal import is_personal_call

HELD_OUT_PATH = Path(__file__).parent / "refusal_questions" / "held_out.csv"


def format_refusal_rate(rows, label):
    results = [is_personal_call(row["question"]) for row in rows if row["label"] == label]
    return f"{sum(results)}/{len(results)} ({sum(results) / len(results):.1%})"


def print_refusal_rates():
    with HELD_OUT_PATH.open(encoding="utf-8") as file:
        all_rows = list(csv.DictReader(file))
    for batch in [*sorted({row["batch"] for row in all_rows}), "all"]:
        rows = [row for row in all_rows if batch in (row["batch"], "all")]
        print(
            f"batch {batch}: calls refused {format_refusal_rate(rows, 'refuse')}, "
            f"educational questions refused {format_refusal_rate(rows, 'answer')}"
        )


if __name__ == "__main__":
    print_refusal_rates()
