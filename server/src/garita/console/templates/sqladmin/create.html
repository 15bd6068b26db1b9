{% extends "console/record_form.html" %}
