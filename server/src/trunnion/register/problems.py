from collections.abc import Iterator
from contextlib import contextmanager

from trunnion.i18n import Translator
from trunnion.register.schemas import ProblemCode, RegisterColumn, RegisterProblem

MAX_PARAMETER_LENGTH = 100


class RegisterError(Exception):
    """A problem of the file. `parameters` fill the placeholders of the code's message."""

    def __init__(
        self,
        code: ProblemCode,
        column: RegisterColumn | None = None,
        row: int | None = None,
        **parameters: object,
    ) -> None:
        super().__init__(f"{code} in row {row}, column {column}: {parameters}")
        self.problem = RegisterProblem(
            code=code,
            row=row,
            column=column,
            parameters={
                name: str(value)[:MAX_PARAMETER_LENGTH] for name, value in parameters.items()
            },
        )

    def locate_problem(self, row: int | None, column: RegisterColumn | None) -> RegisterProblem:
        """Return the problem, with `row` and `column` where the raiser did not know them."""
        location = {"row": self.problem.row or row, "column": self.problem.column or column}
        return self.problem.model_copy(update=location)


@contextmanager
def collect_problem(problems: list[RegisterProblem], row: int | None = None) -> Iterator[None]:
    """Append the block's `RegisterError` to `problems`. `row` is its default row."""
    try:
        yield
    except RegisterError as error:
        problems.append(error.locate_problem(row, None))


def format_problem(problem: RegisterProblem, translator: Translator) -> str:
    message = translator.translate(f"transfer.problems.{problem.code}", **problem.parameters)
    location = []
    if problem.row:
        location.append(translator.translate("transfer.import.row", row=problem.row))
    if problem.column:
        location.append(translator.translate(f"transfer.columns.{problem.column}"))
    return f"{', '.join(location)}: {message}" if location else message
