import pytest
from pymysql.connections import Connection

from tests.support.device import build_item
from tests.support.rows import build_result, build_row_of_each_table, build_student, edit_row


@pytest.fixture
def count_queries(monkeypatch):
    """Counts statements at the driver, where a bulk upsert that it does not batch would show."""

    def count(action):
        statements = []
        send_query = Connection.query

        def record_query(connection, sql, *arguments, **options):
            statements.append(sql)
            return send_query(connection, sql, *arguments, **options)

        with monkeypatch.context() as patch:
            patch.setattr(Connection, "query", record_query)
            action()
        assert statements
        return len(statements)

    return count


def test_a_pull_with_nothing_new_takes_at_most_2_queries(count_queries, phone, student):
    cursor = phone.pull_page()["cursor"]
    assert count_queries(lambda: phone.pull_page(since=cursor)) <= 2


def test_a_push_of_1000_results_takes_as_many_queries_as_10(count_queries, phone, school_class):
    def count_push_queries(student_count):
        students = [build_student(school_class) for _ in range(student_count)]
        phone.push([build_item("student", student) for student in students])
        items = [build_item("result", build_result(student)) for student in students]
        return count_queries(lambda: phone.push(items))

    assert count_push_queries(1000) == count_push_queries(10)


def test_1000_conflicts_take_as_many_queries_as_10(count_queries, phone, tablet, student):
    def count_push_queries(row_count):
        rows = [build_result(student) for _ in range(row_count)]
        phone.push([build_item("result", row) for row in rows])
        items = [build_item("result", edit_row(row, 11), op="delete") for row in rows]
        return count_queries(lambda: tablet.push(items))

    assert count_push_queries(1000) == count_push_queries(10)


def test_deleting_50_classes_takes_as_many_queries_as_1(count_queries, phone):
    def count_push_queries(class_count):
        trees = [build_row_of_each_table() for _ in range(class_count)]
        phone.push([build_item(*entry) for tree in trees for entry in tree.items()])
        items = [build_item("class", tree["class"], op="delete") for tree in trees]
        return count_queries(lambda: phone.push(items))

    assert count_push_queries(50) == count_push_queries(1)
