"""Calls the template routes by document type."""

from tests.documents.samples import build_letterhead_image
from tests.support.callers import read_json


def get_template(caller, doc_type):
    return next(item for item in read_json(caller.get("templates"))["items"] if item["docType"] == doc_type)


def build_template_path(caller, doc_type):
    return f"templates/{get_template(caller, doc_type)['id']}"


def patch_template(caller, doc_type, **fields):
    return caller.patch(build_template_path(caller, doc_type), json=fields)


def upload_letterhead(caller, doc_type, content=None):
    files = {"file": ("letterhead.png", build_letterhead_image("PNG") if content is None else content)}
    return caller.post(f"{build_template_path(caller, doc_type)}/letterhead", files=files)
