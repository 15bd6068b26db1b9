from contextlib import contextmanager

from sqlalchemy import event

from garita.core.models import Base


async def delete_all_rows(database):
    deletions = " ".join(
        f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
    )
    async with database.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {deletions} END $$")


async def save_shipped_rows(database):
    async with database.engine.begin() as connection:
        await connection.exec_driver_sql("CREATE SCHEMA shipped")
        for table in Base.metadata.sorted_tables:
            await connection.exec_driver_sql(
                f"CREATE TABLE shipped.{table.name} AS TABLE {table.name}"
            )


async def restore_shipped_rows(database):
    async with database.engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            columns = ", ".join(f'"{column.name}"' for column in table.c if not column.computed)
            await connection.exec_driver_sql(
                f"INSERT INTO {table.name} ({columns}) SELECT {columns} FROM shipped.{table.name}"
            )


@contextmanager
def record_statements(database):
    """Yield the list of SQL statements that run inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
